package httpapi

import (
	"context"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"zameel/api"
	"zameel/internal/account"
	"zameel/internal/apperror"
	"zameel/internal/model"
)

const (
	authenticationKey  = "authentication"
	renewedTokenHeader = "X-Session-Token"
	// requestTimeout exceeds the 30 s deadline of an assistant call.
	requestTimeout = 40 * time.Second
	// usersPerAddress scales a guest's rate limit, because a whole campus can share one IP address.
	usersPerAddress = 100
)

// guardOperations applies the access level, the rate limit and the schemas that the contract declares.
func (server *Server) guardOperations(operations map[string]operation) gin.HandlerFunc {
	return func(c *gin.Context) {
		ctx, cancel := context.WithTimeout(c.Request.Context(), requestTimeout)
		defer cancel()
		c.Request = c.Request.WithContext(ctx)
		if err := server.checkRequest(c, operations[c.Request.Method+" "+c.FullPath()]); err != nil {
			writeError(c, err)
			return
		}
		c.Next()
	}
}

func (server *Server) checkRequest(c *gin.Context, operation operation) error {
	if err := server.authenticateRequest(c); err != nil {
		return err
	}
	if err := checkAccess(getViewer(c), operation.access); err != nil {
		return err
	}
	if err := server.checkRateLimit(c, operation); err != nil {
		return err
	}
	return validateRequest(c, operation)
}

func (server *Server) authenticateRequest(c *gin.Context) error {
	token := getBearerToken(c)
	if token == "" {
		return nil
	}
	authentication, err := server.accounts.Authenticate(c.Request.Context(), token)
	if err != nil {
		return err
	}
	c.Set(authenticationKey, authentication)
	renewedToken, err := server.accounts.RenewIfDue(c.Request.Context(), authentication)
	if renewedToken != "" {
		c.Header(renewedTokenHeader, renewedToken)
	}
	return err
}

func getBearerToken(c *gin.Context) string {
	header := c.GetHeader("Authorization")
	if scheme, token, _ := strings.Cut(header, " "); strings.EqualFold(scheme, "Bearer") {
		return token
	}
	return header
}

func checkAccess(viewer *model.User, access accessLevel) error {
	switch {
	case access == guestAccess:
		return nil
	case viewer == nil:
		return account.ErrUnauthenticated
	case access == accountAccess:
		return nil
	case viewer.Status == api.UserStatusSuspended:
		return apperror.New(apperror.Forbidden, "suspended", "the account is suspended and can only read")
	case access == moderatorAccess && !viewer.IsModerator():
		return apperror.NewForbidden("the moderator role is required")
	}
	return nil
}

func (server *Server) checkRateLimit(c *gin.Context, operation operation) error {
	if operation.limitPerMinute == 0 {
		return nil
	}
	if viewer := getViewer(c); viewer != nil {
		return server.limiter.Consume(c.Request.Context(), operation.OperationID+":"+viewer.ID, operation.limitPerMinute)
	}
	return server.limiter.Consume(c.Request.Context(), operation.OperationID+":"+c.ClientIP(), operation.limitPerMinute*usersPerAddress)
}

func getAuthentication(ctx context.Context) account.Authentication {
	authentication, _ := ctx.Value(authenticationKey).(account.Authentication)
	return authentication
}

// getViewer returns the signed-in user, or nil for a guest.
func getViewer(ctx context.Context) *model.User {
	return getAuthentication(ctx).User
}
