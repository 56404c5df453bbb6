<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="2.25"
        android:scaleY="2.25"
        android:translateX="27"
        android:translateY="27">
        <path
            android:fillColor="#9FF2E2"
            android:fillType="evenOdd"
            android:pathData="M12 2.4c-0.8 0-1.4 0.6-1.4 1.4C7.7 4.5 6 7 6 10.2c0 3-0.6 4.3-1.9 5.8-0.8 0.9-0.2 2 1 2h13.8c1.2 0 1.8-1.1 1-2-1.3-1.5-1.9-2.8-1.9-5.8 0-3.2-1.7-5.7-4.6-6.4 0-0.8-0.6-1.4-1.4-1.4zM7.6 14.7h1.4a0.55 0.55 0 0 1 0 1.1h-1.4a0.55 0.55 0 0 1 0-1.1zM11.3 14.7h1.4a0.55 0.55 0 0 1 0 1.1h-1.4a0.55 0.55 0 0 1 0-1.1zM15 14.7h1.4a0.55 0.55 0 0 1 0 1.1h-1.4a0.55 0.55 0 0 1 0-1.1zM9.6 19.2h4.8a2.4 2.4 0 0 1-4.8 0z" />
    </group>
</vector>
