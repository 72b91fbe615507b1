// Package apperror defines the errors that are safe to return to a client.
package apperror

import "fmt"

// Kind classifies an error. The HTTP layer maps each kind to one status.
type Kind int

// The kinds of client-visible error.
const (
	Invalid Kind = iota
	Unauthenticated
	Forbidden
	NotFound
	Conflict
	TooLarge
	RateLimited
	Unavailable
	StorageFull
)

// Error has a stable code, which the app translates, and a message for programmers.
type Error struct {
	Kind    Kind
	Code    string
	Message string
}

func (err *Error) Error() string {
	return err.Code + ": " + err.Message
}

// New returns an Error with a formatted message.
func New(kind Kind, code, format string, arguments ...any) *Error {
	return &Error{Kind: kind, Code: code, Message: fmt.Sprintf(format, arguments...)}
}

// NewInvalid returns an Invalid error with the generic code.
func NewInvalid(format string, arguments ...any) *Error {
	return New(Invalid, "invalid_input", format, arguments...)
}

// NewNotFound returns a NotFound error for a resource that is missing or that the viewer may not see.
func NewNotFound(resourceName string) *Error {
	return New(NotFound, "not_found", "%s not found", resourceName)
}

// NewForbidden returns a Forbidden error with the generic code.
func NewForbidden(format string, arguments ...any) *Error {
	return New(Forbidden, "forbidden", format, arguments...)
}
