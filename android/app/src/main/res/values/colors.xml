<resources>
    <color name="brand">#085CA7</color>
    <color name="accent">#085CA7</color>
</resources>
