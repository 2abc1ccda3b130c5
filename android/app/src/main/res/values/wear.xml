<resources>
    <string-array name="android_wear_capabilities" translatable="false">
        <item>hovtakt_phone</item>
    </string-array>
</resources>
