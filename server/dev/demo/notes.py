TRAIL_NOTES = [
    "Fin takt på grusvägen, mjuk i båda varven.",
    "Lugn runda runt mossen. Lite spänt förbi timmerbilen, men det släppte fort.",
    "Intervaller i långa backen. Bra bjudning hela vägen upp.",
    "Tappade takten i nedförsbacken, blev bättre efter några halvhalter.",
    "Mötte två älgar vid kraftledningen. Stod som ett ljus!",
    "Mycket övergångar mellan skritt och tölt. Börjar bära sig själv nu.",
    "Pigg i dag! Fick sträcka ut ordentligt längs åkerkanten.",
    "Blött i skogen, så vi höll oss mest på vägarna.",
    "Provade nya stigen bakom sjön. Den rider vi igen.",
    "Lång tygel hela vägen hem. Nöjd häst och nöjd ryttare.",
    "Jämn tölt i arbetstempo hela vägen till kyrkan.",
    "Klättring i hygget och trav på mjukt underlag. Bra styrkepass.",
]
ARENA_NOTES = [
    "Lektion i ridhuset. Öppna och sluta i skritt, sedan kort tölt på volt.",
    "Lösgörande på ovalbanan. Stelare i vänster varv.",
    "Barbacka i paddocken, mest skritt.",
]
GROUNDWORK_NOTES = [
    "Tömkörning på volten. Lyssnar fint på rösten.",
    "Ledövningar och bommar i paddocken.",
    "Lastträning. Gick rakt in på tredje försöket.",
    "Longering i båda varven och stretch efteråt.",
]
