<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
  <item android:drawable="@color/night"/>
  <item android:drawable="@drawable/ic_launcher_foreground" android:gravity="center"
    android:width="288dp" android:height="288dp"/>
</layer-list>
