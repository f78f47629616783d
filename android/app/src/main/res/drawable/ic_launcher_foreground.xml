<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="0.75" android:scaleY="0.75" android:translateX="30" android:translateY="30">
        <path android:fillColor="#FFFFFF" android:pathData="M16 2h23l17 17v35a8 8 0 0 1-8 8H16a8 8 0 0 1-8-8V10a8 8 0 0 1 8-8z" />
        <path android:fillColor="#83ADD3" android:pathData="M39 2l17 17H44a5 5 0 0 1-5-5z" />
        <path android:fillColor="#085CA7" android:pathData="M34.54 27.25A3.3 3.3 0 0 1 39.22 29.19A3.3 3.3 0 0 1 42.81 32.78A3.3 3.3 0 0 1 44.75 37.46A3.3 3.3 0 0 1 44.75 42.54A3.3 3.3 0 0 1 42.81 47.22A3.3 3.3 0 0 1 39.22 50.81A3.3 3.3 0 0 1 34.54 52.75A3.3 3.3 0 0 1 29.46 52.75A3.3 3.3 0 0 1 24.78 50.81A3.3 3.3 0 0 1 21.19 47.22A3.3 3.3 0 0 1 19.25 42.54A3.3 3.3 0 0 1 19.25 37.46A3.3 3.3 0 0 1 21.19 32.78A3.3 3.3 0 0 1 24.78 29.19A3.3 3.3 0 0 1 29.46 27.25A3.3 3.3 0 0 1 34.54 27.25Z" />
        <path android:fillColor="#FFFFFF" android:pathData="M28.1 37.4a3.9 3.9 0 1 0 7.8 0a3.9 3.9 0 1 0 -7.8 0z" />
        <path android:fillColor="#FFFFFF" android:pathData="M30.4 39h3.2l1.4 7.6h-6z" />
        <path android:strokeColor="#085CA7" android:strokeLineCap="round" android:strokeWidth="3.2" android:pathData="M18 12h13M18 19h9" />
    </group>
</vector>
