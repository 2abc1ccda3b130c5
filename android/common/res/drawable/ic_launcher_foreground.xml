<!-- "horseshoe" from Material Design Icons (Apache 2.0), inside the 66 dp safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="2" android:scaleY="2" android:translateX="30" android:translateY="30">
        <path android:fillColor="#FFFFFF" android:pathData="@string/horseshoe_path" />
    </group>
</vector>
