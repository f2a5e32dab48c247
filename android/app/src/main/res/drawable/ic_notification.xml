<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group android:scaleX="0.2" android:scaleY="0.2" android:translateX="0" android:translateY="-1">
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M22,10l20,14a52,52 0 0,1 36,0l20,-14l2,28c6,9 9,20 9,32c0,30 -21,48 -49,48S11,100 11,70c0,-12 3,-23 9,-32zM22,54a18,18 0 1,0 36,0a18,18 0 1,0 -36,0zM62,54a18,18 0 1,0 36,0a18,18 0 1,0 -36,0zM30.5,55a9.5,9.5 0 1,0 19,0a9.5,9.5 0 1,0 -19,0zM70.5,55a9.5,9.5 0 1,0 19,0a9.5,9.5 0 1,0 -19,0zM52,70h16l-8,14z" />
    </group>
</vector>
