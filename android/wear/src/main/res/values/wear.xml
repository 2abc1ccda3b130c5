<resources>
    <string-array name="android_wear_capabilities" translatable="false">
        <item>hovtakt_watch</item>
    </string-array>
</resources>
