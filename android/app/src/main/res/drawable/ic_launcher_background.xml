<?xml version="1.0" encoding="utf-8"?>
<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="225" android:startColor="#007AFF" android:endColor="#0047B8" />
</shape>
