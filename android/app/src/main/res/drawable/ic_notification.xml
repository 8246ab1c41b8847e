<?xml version="1.0" encoding="utf-8"?>
<!-- Android uses only the alpha channel of a notification icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <group
        android:pivotX="48"
        android:pivotY="46"
        android:scaleX="1.2"
        android:scaleY="1.2"
        android:translateY="2">
        <path
            android:pathData="M48 16.5v-5M28.55 24.55l-3.5-3.5M67.45 24.55l3.5-3.5M20.5 44h-5M75.5 44h5"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="5" />
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M30.68 54a20 20 0 1 1 34.64 0l-6.35 11a2 2 0 0 1-1.73 1H38.76a2 2 0 0 1-1.73-1ZM48 32a12 12 0 1 0 0 24 12 12 0 0 0 0-24Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M41.36 69.5h13.28a1 1 0 0 1 .87 1.5l-5.78 10.5a2 2 0 0 1-3.46 0L40.49 71a1 1 0 0 1 .87-1.5Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M48 36a8 8 0 1 0 0 16a8 8 0 0 0 0-16Z" />
    </group>
</vector>
