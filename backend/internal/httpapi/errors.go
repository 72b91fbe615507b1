package httpapi

import (
	"context"
	"errors"
	"log/slog"
	"net/http"

	"github.com/gin-gonic/gin"

	"zameel/api"
	"zameel/internal/apperror"
	"zameel/internal/database"
)

// statusClientClosedRequest is nginx's status for a client that left before the response.
const statusClientClosedRequest = 499

var statusByKind = map[apperror.Kind]int{
	apperror.Invalid:         http.StatusBadRequest,
	apperror.Unauthenticated: http.StatusUnauthorized,
	apperror.Forbidden:       http.StatusForbidden,
	apperror.NotFound:        http.StatusNotFound,
	apperror.Conflict:        http.StatusConflict,
	apperror.TooLarge:        http.StatusRequestEntityTooLarge,
	apperror.RateLimited:     http.StatusTooManyRequests,
	apperror.Unavailable:     http.StatusServiceUnavailable,
	apperror.StorageFull:     http.StatusInsufficientStorage,
}

func writeError(c *gin.Context, err error) {
	c.AbortWithStatusJSON(mapError(c.FullPath(), err))
}

// mapError returns the status and the body for err. It logs an unexpected error and hides its text.
func mapError(route string, err error) (int, api.Error) {
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		err = apperror.New(apperror.TooLarge, "too_large", "the request body exceeds %d bytes", sizeError.Limit)
	}
	if database.IsForeignKeyViolation(err) {
		// The referenced row was deleted between the check and the write.
		err = apperror.NewNotFound("referenced item")
	}
	if clientError, ok := errors.AsType[*apperror.Error](err); ok {
		return statusByKind[clientError.Kind], api.Error{Code: clientError.Code, Message: clientError.Message}
	}
	if errors.Is(err, context.Canceled) {
		return statusClientClosedRequest, api.Error{Code: "cancelled", Message: "the client cancelled the request"}
	}
	slog.Error("request failed", "route", route, "error", err)
	if database.IsDeadlock(err) || errors.Is(err, context.DeadlineExceeded) {
		return http.StatusServiceUnavailable, api.Error{Code: "busy", Message: "the request timed out or conflicted with another; retry"}
	}
	return http.StatusInternalServerError, api.Error{Code: "internal", Message: "internal server error"}
}
