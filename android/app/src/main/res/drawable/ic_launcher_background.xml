<?xml version="1.0" encoding="utf-8"?>
<shape xmlns:android="http://schemas.android.com/apk/res/android">
  <gradient android:angle="315" android:startColor="#14b8a6" android:endColor="@color/colorPrimary"/>
</shape>
