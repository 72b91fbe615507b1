package httpapi

import (
	"context"

	"zameel/internal/apperror"
)

// GetHealth does not check Redis, because reads and writes work without it.
func (server *Server) GetHealth(ctx context.Context, _ GetHealthRequestObject) (GetHealthResponseObject, error) {
	if server.dependencies.DB.WithContext(ctx).Exec("SELECT 1").Error != nil {
		return nil, apperror.New(apperror.Unavailable, "database_unavailable", "PostgreSQL is unreachable")
	}
	return GetHealth200Response{}, nil
}

func (server *Server) GetServerConfig(context.Context, GetServerConfigRequestObject) (GetServerConfigResponseObject, error) {
	return GetServerConfig200JSONResponse{
		HasGoogleSignIn: server.dependencies.Google != nil,
		HasAssistant:    server.dependencies.Config.OpenAIAPIKey != "",
		OperatorContact: server.dependencies.Config.OperatorContact,
	}, nil
}
