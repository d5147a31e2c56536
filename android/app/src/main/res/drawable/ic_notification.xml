<!-- Lucide's motorbike (ISC licence) -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group android:scaleX="1" android:scaleY="1" android:translateX="0" android:translateY="-0.75">
        <path
            android:pathData="M18,14l-1,-3 M3,9l6,2a2,2 0,0 1,2 -2h2a2,2 0,0 1,1.99 1.81 M8,17h3a1,1 0,0 0,1 -1a6,6 0,0 1,6 -6a1,1 0,0 0,1 -1v-0.75A5,5 0,0 0,17 5 M16,17a3,3 0,1 0,6 0a3,3 0,1 0,-6 0 M2,17a3,3 0,1 0,6 0a3,3 0,1 0,-6 0"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="2" />
    </group>
</vector>
