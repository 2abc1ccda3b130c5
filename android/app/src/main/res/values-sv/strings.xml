<resources>
    <string name="channel_recording">Pågående ritt</string>
    <string name="channel_alerts">Aviseringar under ritten</string>
    <string name="channel_reminders">Påminnelser</string>
</resources>
