<?xml version="1.0" encoding="utf-8"?>
<!-- The path of assets/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#ffffff"
        android:fillType="evenOdd"
        android:pathData="M36,30H46A2,2 0 0 1 47.8,32.9C45,38.5 42.5,45 42.5,52.5C42.5,61.5 47.3,67.5 54,67.5C60.7,67.5 65.5,61.5 65.5,52.5C65.5,45 63,38.5 60.2,32.9A2,2 0 0 1 62,30H72A2,2 0 0 1 74,32V34A2,2 0 0 1 72,36H71.5C74.6,41.5 76.5,47.2 76.5,53.5C76.5,68.3 67,79 54,79C41,79 31.5,68.3 31.5,53.5C31.5,47.2 33.4,41.5 36.5,36H36A2,2 0 0 1 34,34V32A2,2 0 0 1 36,30ZM38.2,45.5m-1.7,0a1.7,1.7 0 1 0 3.4,0a1.7,1.7 0 1 0 -3.4,0ZM37.2,56m-1.7,0a1.7,1.7 0 1 0 3.4,0a1.7,1.7 0 1 0 -3.4,0ZM40.8,66m-1.7,0a1.7,1.7 0 1 0 3.4,0a1.7,1.7 0 1 0 -3.4,0ZM69.8,45.5m-1.7,0a1.7,1.7 0 1 0 3.4,0a1.7,1.7 0 1 0 -3.4,0ZM70.8,56m-1.7,0a1.7,1.7 0 1 0 3.4,0a1.7,1.7 0 1 0 -3.4,0ZM67.2,66m-1.7,0a1.7,1.7 0 1 0 3.4,0a1.7,1.7 0 1 0 -3.4,0Z" />
</vector>
