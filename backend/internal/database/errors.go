package database

import (
	"errors"

	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"

	"zameel/internal/apperror"
)

// SQLSTATE codes.
const (
	foreignKeyViolation = "23503"
	uniqueViolation     = "23505"
	deadlockDetected    = "40P01"
)

// IsUniqueViolation reports whether err is a violation of the named unique constraint or index.
func IsUniqueViolation(err error, constraintName string) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && postgresError.Code == uniqueViolation && postgresError.ConstraintName == constraintName
}

// IsForeignKeyViolation reports whether err is a reference to a row that does not exist.
func IsForeignKeyViolation(err error) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && postgresError.Code == foreignKeyViolation
}

// IsDeadlock reports whether PostgreSQL rolled the transaction back to end a deadlock.
func IsDeadlock(err error) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && postgresError.Code == deadlockDetected
}

// MapNotFound turns GORM's record-not-found error into the client error for resourceName.
func MapNotFound(err error, resourceName string) error {
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return apperror.NewNotFound(resourceName)
	}
	return err
}
