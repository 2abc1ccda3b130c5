from hovtakt.notifications.kinds import NotificationCategory, NotificationKind, NotificationText

PLAN_REMINDER = NotificationKind(
    category=NotificationCategory.PLAN,
    url="hovtakt://plan?horseId={horse_id}",
    sv=NotificationText(title="Dagens pass med {horse}", body="{items}"),
    en=NotificationText(title="Today with {horse}", body="{items}"),
)

SHOEING_REMINDER = NotificationKind(
    category=NotificationCategory.SHOEING,
    url="hovtakt://horses/{horse_id}",
    sv=NotificationText(title="Snart dags att sko", body="{horse} ska skos om {day_count} dagar."),
    en=NotificationText(
        title="Shoeing is due soon", body="{horse} is due for shoeing in {day_count} days."
    ),
)
