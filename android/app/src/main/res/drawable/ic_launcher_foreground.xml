<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.72"
        android:scaleY="0.72"
        android:translateX="19.44"
        android:translateY="20.34">
        <path
            android:pathData="M37,35v-5a11,11 0,0 1,22 0v5"
            android:strokeColor="#A9CEFF"
            android:strokeLineCap="round"
            android:strokeWidth="5" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M30.6,33h34.8a5,5 0,0 1,5 4.6l2.7,31.8a7,7 0,0 1,-7 7.6H29.9a7,7 0,0 1,-7 -7.6l2.7,-31.8a5,5 0,0 1,5 -4.6z" />
        <path
            android:pathData="M55,44v14.5a8.25,8.25 0,0 1,-16.5 0"
            android:strokeColor="#0062D6"
            android:strokeLineCap="round"
            android:strokeWidth="6.5" />
    </group>
</vector>
