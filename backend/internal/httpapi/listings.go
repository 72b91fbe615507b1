package httpapi

import (
	"context"

	"zameel/internal/listing"
)

func (server *Server) ListListings(ctx context.Context, request ListListingsRequestObject) (ListListingsResponseObject, error) {
	page, err := server.listings.Search(ctx, getViewer(ctx), request.Params)
	return ListListings200JSONResponse(page), err
}

func (server *Server) ListMyListings(ctx context.Context, request ListMyListingsRequestObject) (ListMyListingsResponseObject, error) {
	page, err := server.listings.ListOwn(ctx, getViewer(ctx), request.Params.Page)
	return ListMyListings200JSONResponse(page), err
}

func (server *Server) GetListing(ctx context.Context, request GetListingRequestObject) (GetListingResponseObject, error) {
	found, err := server.listings.Get(ctx, getViewer(ctx), request.ID)
	return GetListing200JSONResponse(found), err
}

func (server *Server) CreateListing(ctx context.Context, request CreateListingRequestObject) (CreateListingResponseObject, error) {
	created, err := server.listings.Create(ctx, getViewer(ctx), server.newRowID(ctx, request.Params.IdempotencyKey), *request.Body)
	return CreateListing201JSONResponse(created), err
}

func (server *Server) UpdateListing(ctx context.Context, request UpdateListingRequestObject) (UpdateListingResponseObject, error) {
	updated, err := server.listings.Update(ctx, getViewer(ctx), request.ID, *request.Body)
	return UpdateListing200JSONResponse(updated), err
}

func (server *Server) SetListingStatus(ctx context.Context, request SetListingStatusRequestObject) (SetListingStatusResponseObject, error) {
	updated, err := server.listings.SetStatus(ctx, getViewer(ctx), request.ID, *request.Body)
	return SetListingStatus200JSONResponse(updated), err
}

func (server *Server) DeleteListing(ctx context.Context, request DeleteListingRequestObject) (DeleteListingResponseObject, error) {
	return DeleteListing204Response{}, server.listings.Delete(ctx, getViewer(ctx), request.ID)
}

func (*Server) ListCurrencies(context.Context, ListCurrenciesRequestObject) (ListCurrenciesResponseObject, error) {
	return ListCurrencies200JSONResponse(listing.ListCurrencies()), nil
}
