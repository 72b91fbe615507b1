package testserver

import (
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"zameel/api"
	"zameel/internal/account"
	"zameel/internal/model"
)

// NewStudent returns a client for a new, onboarded account at the university.
func (server *Server) NewStudent(university model.University) Client {
	server.t.Helper()
	id := uuid.NewString()
	user := model.User{
		ID:               id,
		Email:            id + "@example.org",
		DisplayName:      "Student " + id[:8],
		UniversityID:     &university.ID,
		Role:             api.UserRoleStudent,
		Status:           api.UserStatusActive,
		GpaScale:         api.GpaScaleLetter4,
		Timezone:         "UTC",
		HasNotifications: true,
	}
	require.NoError(server.t, server.DB.Create(&user).Error)
	token, err := account.New(server.Dependencies).CreateSession(server.DB, id)
	require.NoError(server.t, err)
	client := server.NewGuest().WithToken(token)
	client.User = user
	return client
}

// NewModerator returns a client for a new account with the moderator role.
func (server *Server) NewModerator(university model.University) Client {
	server.t.Helper()
	client := server.NewStudent(university)
	require.NoError(server.t, account.GrantModerator(server.t.Context(), server.DB, client.User.Email))
	client.User.Role = api.UserRoleModerator
	return client
}

// Suspend suspends the client's account.
func (server *Server) Suspend(client Client) {
	server.t.Helper()
	require.NoError(server.t, server.DB.Model(&client.User).Update("status", api.UserStatusSuspended).Error)
}

// SignIn signs in by e-mail code, as the app does, and returns the new session.
func (server *Server) SignIn(email string) api.SignIn {
	server.t.Helper()
	guest := server.NewGuest()
	guest.Post("/auth/code", JSON{"email": email}).RequireSuccess()
	return Decode[api.SignIn](guest.Post("/auth/verify", JSON{"email": email, "code": server.Mailbox.GetCode(email)}))
}
