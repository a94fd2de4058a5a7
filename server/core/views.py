from drf_spectacular.utils import extend_schema
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView


class HealthView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]

    @extend_schema(operation_id="get_health", responses={200: None})
    def get(self, request: Request) -> Response:
        """Confirm that the API process is reachable. HEAD is accepted too."""
        return Response(headers={"Cache-Control": "no-store"})
