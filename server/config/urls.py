from django.contrib import admin
from django.urls import path
from django.views.generic import RedirectView

from accounts.views import InstallView, throttle_admin_login
from common.views import HealthView
from feedback.views import ClipsView, FeedbackView, MessageView
from speech.views import CorrectView, SpeakView
from translation.views import TranslateView

admin.site.site_header = admin.site.site_title = "Mantenha review"
admin.site.site_url = None

urlpatterns = [
    path("health", HealthView.as_view()),
    path("translate", TranslateView.as_view()),
    path("speak", SpeakView.as_view()),
    path("correct", CorrectView.as_view()),
    path("installs", InstallView.as_view()),
    path("feedback", FeedbackView.as_view()),
    path("messages", MessageView.as_view()),
    path("clips/<uuid:installId>", ClipsView.as_view()),
    path("admin", RedirectView.as_view(pattern_name="admin:index")),
    path("admin/login/", throttle_admin_login),
    path("admin/", admin.site.urls),
]

handler400 = "common.views.handle_bad_request"
handler404 = "common.views.handle_not_found"
handler500 = "common.views.handle_server_error"
