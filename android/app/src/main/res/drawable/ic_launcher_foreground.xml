<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <group android:translateX="12" android:translateY="12.5">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M12 1.8a7.6 7.6 0 0 0 -7.6 7.6c0 4.3 4.4 9.3 6.8 12.2a1 1 0 0 0 1.6 0c2.4 -2.9 6.8 -7.9 6.8 -12.2A7.6 7.6 0 0 0 12 1.8zM7.7 9.9l1.4 -1.4 1.8 1.8 4 -4 1.4 1.4 -5.4 5.4z" />
    </group>
</vector>
