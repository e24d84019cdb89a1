from django.urls import path

from apps.symbols.views import SymbolSuggestionsView

urlpatterns = [path("symbols/suggestions", SymbolSuggestionsView.as_view())]
