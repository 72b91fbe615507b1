package httpapi

import (
	"fmt"
	"net/http"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
)

// accessLevel is the value of an operation's x-access extension.
type accessLevel string

const (
	guestAccess     accessLevel = "guest"
	accountAccess   accessLevel = "account"
	studentAccess   accessLevel = "student"
	moderatorAccess accessLevel = "moderator"
)

const (
	defaultWritesPerMinute = 60
	defaultMaxBodyBytes    = 64 * 1024
)

// operation is what the contract declares about one route.
type operation struct {
	*openapi3.Operation
	access accessLevel
	// limitPerMinute is 0 for an operation with no rate limit.
	limitPerMinute int
	maxBodyBytes   int64
}

var toGinPath = strings.NewReplacer("{", ":", "}", "")

// indexOperations returns the operations by method and Gin path, such as "GET /posts/:id".
func indexOperations(contract *openapi3.T) (map[string]operation, error) {
	operations := map[string]operation{}
	for path, pathItem := range contract.Paths.Map() {
		for method, declaration := range pathItem.Operations() {
			access := accessLevel(fmt.Sprint(declaration.Extensions["x-access"]))
			if !slices.Contains([]accessLevel{guestAccess, accountAccess, studentAccess, moderatorAccess}, access) {
				return nil, fmt.Errorf("operation %s has the unknown x-access %q", declaration.OperationID, access)
			}
			indexed := operation{Operation: declaration, access: access, maxBodyBytes: defaultMaxBodyBytes}
			if limit, ok := declaration.Extensions["x-rate-limit"].(float64); ok {
				indexed.limitPerMinute = int(limit)
			} else if method != http.MethodGet {
				indexed.limitPerMinute = defaultWritesPerMinute
			}
			if byteCount, ok := declaration.Extensions["x-max-body-bytes"].(float64); ok {
				indexed.maxBodyBytes = int64(byteCount)
			}
			operations[method+" "+toGinPath.Replace(path)] = indexed
		}
	}
	return operations, nil
}
