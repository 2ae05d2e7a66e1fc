<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
  <path
      android:pathData="M9,5 a3,3 0 0 1 6,0 v7 a3,3 0 0 1 -6,0 z M5,11 a7,7 0 0 0 14,0 M12,19 v3"
      android:strokeColor="#FFFFFFFF"
      android:strokeLineCap="round"
      android:strokeLineJoin="round"
      android:strokeWidth="2" />
</vector>
