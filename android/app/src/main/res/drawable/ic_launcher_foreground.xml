<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp" android:height="108dp"
  android:viewportWidth="108" android:viewportHeight="108">
  <path android:fillColor="#FFFFFF" android:pathData="M55 32.03A17 17 0 1 0 70.53 52.97A13.2 13.2 0 0 1 55 32.03z"/>
</vector>
