from hovtakt.auth.dependencies import create_authenticated_router

router = create_authenticated_router("data_export")
