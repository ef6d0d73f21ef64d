<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp" android:height="108dp"
  android:viewportWidth="108" android:viewportHeight="108">
  <path android:fillColor="#43173B" android:pathData="M0 0h108v108H0z"/>
  <path android:fillColor="#2E0F29" android:pathData="M0 72h108v36H0z"/>
  <path android:fillColor="#C2477F" android:pathData="M0 71h108v2H0z"/>
</vector>
