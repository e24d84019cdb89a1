from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.core.views import validate_input
from apps.symbols.matcher import rank_symbols
from apps.symbols.serializers import SuggestSymbolsSerializer, SymbolSuggestionsSerializer

MAX_SUGGESTIONS = 12


class SymbolSuggestionsView(APIView):
    @extend_schema(
        operation_id="suggestSymbols",
        tags=["Symbols"],
        request=SuggestSymbolsSerializer,
        responses=SymbolSuggestionsSerializer,
    )
    def post(self, request: Request) -> Response:
        """Rank symbols for a card's text, best first. POST keeps the text out of access logs."""
        text = validate_input(SuggestSymbolsSerializer, request.data)["text"]
        return Response({"symbol_ids": rank_symbols(text, limit=MAX_SUGGESTIONS)})
