package httpapi

import "context"

func (server *Server) ListPosts(ctx context.Context, request ListPostsRequestObject) (ListPostsResponseObject, error) {
	page, err := server.timeline.ListPosts(ctx, getViewer(ctx), request.Params)
	return ListPosts200JSONResponse(page), err
}

func (server *Server) ListMyPosts(ctx context.Context, request ListMyPostsRequestObject) (ListMyPostsResponseObject, error) {
	page, err := server.timeline.ListOwnPosts(ctx, getViewer(ctx), request.Params.Page)
	return ListMyPosts200JSONResponse(page), err
}

func (server *Server) CreatePost(ctx context.Context, request CreatePostRequestObject) (CreatePostResponseObject, error) {
	post, err := server.timeline.CreatePost(ctx, getViewer(ctx), server.newRowID(ctx, request.Params.IdempotencyKey), *request.Body)
	return CreatePost201JSONResponse(post), err
}

func (server *Server) GetPost(ctx context.Context, request GetPostRequestObject) (GetPostResponseObject, error) {
	post, err := server.timeline.GetPost(ctx, getViewer(ctx), request.ID)
	return GetPost200JSONResponse(post), err
}

func (server *Server) DeletePost(ctx context.Context, request DeletePostRequestObject) (DeletePostResponseObject, error) {
	return DeletePost204Response{}, server.timeline.DeletePost(ctx, getViewer(ctx), request.ID)
}

func (server *Server) LikePost(ctx context.Context, request LikePostRequestObject) (LikePostResponseObject, error) {
	post, err := server.timeline.LikePost(ctx, getViewer(ctx), request.ID)
	return LikePost200JSONResponse(post), err
}

func (server *Server) UnlikePost(ctx context.Context, request UnlikePostRequestObject) (UnlikePostResponseObject, error) {
	post, err := server.timeline.UnlikePost(ctx, getViewer(ctx), request.ID)
	return UnlikePost200JSONResponse(post), err
}

func (server *Server) VoteInPoll(ctx context.Context, request VoteInPollRequestObject) (VoteInPollResponseObject, error) {
	post, err := server.timeline.CastVote(ctx, getViewer(ctx), request.ID, request.Body.OptionIndex)
	return VoteInPoll200JSONResponse(post), err
}
