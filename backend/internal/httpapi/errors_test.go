package httpapi

import (
	"context"
	"fmt"
	"net/http"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"
)

func TestDeadlockAndTimeoutAreReportedAsTemporary(t *testing.T) {
	for _, cause := range []error{&pgconn.PgError{Code: "40P01"}, context.DeadlineExceeded} {
		status, _ := mapError("/posts/:id", fmt.Errorf("delete post: %w", cause))

		assert.Equal(t, http.StatusServiceUnavailable, status, cause)
	}
}
