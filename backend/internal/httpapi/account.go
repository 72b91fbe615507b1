package httpapi

import "context"

func (server *Server) SendSignInCode(ctx context.Context, request SendSignInCodeRequestObject) (SendSignInCodeResponseObject, error) {
	return SendSignInCode204Response{}, server.accounts.SendCode(ctx, *request.Body)
}

func (server *Server) VerifySignInCode(ctx context.Context, request VerifySignInCodeRequestObject) (VerifySignInCodeResponseObject, error) {
	signIn, err := server.accounts.VerifyCode(ctx, *request.Body)
	return VerifySignInCode200JSONResponse(signIn), err
}

func (server *Server) SignInWithGoogle(ctx context.Context, request SignInWithGoogleRequestObject) (SignInWithGoogleResponseObject, error) {
	signIn, err := server.accounts.SignInWithGoogle(ctx, request.Body.IDToken)
	return SignInWithGoogle200JSONResponse(signIn), err
}

func (server *Server) SignOut(ctx context.Context, _ SignOutRequestObject) (SignOutResponseObject, error) {
	return SignOut204Response{}, server.accounts.SignOut(ctx, getAuthentication(ctx))
}

func (server *Server) GetMe(ctx context.Context, _ GetMeRequestObject) (GetMeResponseObject, error) {
	profile, err := server.accounts.GetProfile(ctx, getViewer(ctx))
	return GetMe200JSONResponse(profile), err
}

func (server *Server) UpdateMe(ctx context.Context, request UpdateMeRequestObject) (UpdateMeResponseObject, error) {
	profile, err := server.accounts.UpdateProfile(ctx, getViewer(ctx), *request.Body)
	return UpdateMe200JSONResponse(profile), err
}

func (server *Server) GetMyCounts(ctx context.Context, _ GetMyCountsRequestObject) (GetMyCountsResponseObject, error) {
	counts, err := server.accounts.CountContent(ctx, getViewer(ctx))
	return GetMyCounts200JSONResponse(counts), err
}
