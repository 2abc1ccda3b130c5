<resources>
    <string name="start">Starta</string>
    <string name="pause">Pausa</string>
    <string name="resume">Fortsätt</string>
    <string name="end">Avsluta</string>
    <string name="start_program">Starta program</string>
    <string name="continue_program">Varv bytt – fortsätt</string>
    <string name="paused">Pausad</string>
    <string name="open_phone_app">Öppna Hovtakt på telefonen</string>
    <string name="ride_ended">Ritten väntar på att sparas i telefonen</string>
</resources>
