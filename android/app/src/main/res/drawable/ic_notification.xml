<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group
        android:scaleX="0.35"
        android:scaleY="0.35"
        android:translateX="-4.8"
        android:translateY="-4.36">
        <path
            android:pathData="M37,35v-5a11,11 0,0 1,22 0v5"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="5" />
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M30.6,33h34.8a5,5 0,0 1,5 4.6l2.7,31.8a7,7 0,0 1,-7 7.6H29.9a7,7 0,0 1,-7 -7.6l2.7,-31.8a5,5 0,0 1,5 -4.6zM51.75,44a3.25,3.25 0,0 1,6.5 0v14.5a11.5,11.5 0,0 1,-23 0a3.25,3.25 0,0 1,6.5 0a5,5 0,0 0,10 0z" />
    </group>
</vector>
