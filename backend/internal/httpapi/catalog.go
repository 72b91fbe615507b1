package httpapi

import (
	"context"

	"zameel/internal/catalog"
)

func (server *Server) SearchCities(_ context.Context, request SearchCitiesRequestObject) (SearchCitiesResponseObject, error) {
	return SearchCities200JSONResponse(catalog.SearchCities(request.Params)), nil
}

func (server *Server) CreateSuggestion(ctx context.Context, request CreateSuggestionRequestObject) (CreateSuggestionResponseObject, error) {
	entry, err := server.catalog.CreateSuggestion(ctx, getViewer(ctx), server.newRowID(ctx, request.Params.IdempotencyKey), *request.Body)
	return CreateSuggestion201JSONResponse(entry), err
}

func (server *Server) CreateCorrection(ctx context.Context, request CreateCorrectionRequestObject) (CreateCorrectionResponseObject, error) {
	correction, err := server.catalog.CreateCorrection(ctx, getViewer(ctx), server.newRowID(ctx, request.Params.IdempotencyKey), *request.Body)
	return CreateCorrection201JSONResponse(correction), err
}
