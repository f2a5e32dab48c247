<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="0.46" android:scaleY="0.46" android:translateX="26.4" android:translateY="24.1">
        <path android:fillColor="#23A2A4" android:pathData="M22,10l20,14a52,52 0 0,1 36,0l20,-14l2,28c6,9 9,20 9,32c0,30 -21,48 -49,48S11,100 11,70c0,-12 3,-23 9,-32z" />
        <path android:fillColor="#D5F0EC" android:pathData="M33,96a27,20 0 1,0 54,0a27,20 0 1,0 -54,0z" />
        <path android:fillColor="#FFFFFF" android:pathData="M20,54a20,20 0 1,0 40,0a20,20 0 1,0 -40,0zM60,54a20,20 0 1,0 40,0a20,20 0 1,0 -40,0z" />
        <path android:fillColor="#12302D" android:pathData="M29.5,55a10.5,10.5 0 1,0 21,0a10.5,10.5 0 1,0 -21,0zM69.5,55a10.5,10.5 0 1,0 21,0a10.5,10.5 0 1,0 -21,0z" />
        <path android:fillColor="#FFFFFF" android:pathData="M40.4,51a3.6,3.6 0 1,0 7.2,0a3.6,3.6 0 1,0 -7.2,0zM80.4,51a3.6,3.6 0 1,0 7.2,0a3.6,3.6 0 1,0 -7.2,0z" />
        <path android:fillColor="#FFC53D" android:strokeColor="#FFC53D" android:strokeWidth="3" android:strokeLineJoin="round" android:pathData="M53,68h14l-7,12z" />
        <path android:fillColor="#0B5A54" android:pathData="M106,72c8,16 2,32 -12,38c-4,-14 -2,-28 12,-38zM14,72c-8,16 -2,32 12,38c4,-14 2,-28 -12,-38z" />
        <path android:fillColor="#FFC53D" android:pathData="M45.5,115h6a3.5,3.5 0 0,1 0,7h-6a3.5,3.5 0 0,1 0,-7zM68.5,115h6a3.5,3.5 0 0,1 0,7h-6a3.5,3.5 0 0,1 0,-7z" />
    </group>
</vector>
