<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp"
  android:viewportWidth="48" android:viewportHeight="48">
  <group android:translateX="-30" android:translateY="-28">
    <path android:fillColor="#FFFFFF" android:pathData="M55 32.03A17 17 0 1 0 70.53 52.97A13.2 13.2 0 0 1 55 32.03z"/>
    <path android:fillColor="#FFFFFF" android:pathData="M34 70h40v3H34z"/>
  </group>
</vector>
