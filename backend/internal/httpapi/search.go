package httpapi

import "context"

func (server *Server) SearchEntries(ctx context.Context, request SearchEntriesRequestObject) (SearchEntriesResponseObject, error) {
	results, err := server.search.SearchEntries(ctx, getViewer(ctx), request.Params)
	return SearchEntries200JSONResponse(results), err
}

func (server *Server) ListLikelyDuplicates(ctx context.Context, request ListLikelyDuplicatesRequestObject) (ListLikelyDuplicatesResponseObject, error) {
	duplicates, err := server.search.ListLikelyDuplicates(ctx, getViewer(ctx), request.Params)
	return ListLikelyDuplicates200JSONResponse{Items: duplicates}, err
}
