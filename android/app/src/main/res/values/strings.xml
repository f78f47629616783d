<resources>
    <string name="app_name">Sealsheet</string>
</resources>
