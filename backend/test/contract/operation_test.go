// Package contract_test checks every operation of openapi.yaml, so that a new operation is covered when it is declared.
package contract_test

import (
	"encoding/json"
	"fmt"
	"maps"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"zameel/api"
	"zameel/test/testserver"
)

const jsonType = "application/json"

type operation struct {
	*openapi3.Operation
	method, path string
}

// listOperations returns the operations in a fixed order.
func listOperations(t *testing.T) []operation {
	contract, err := api.LoadContract()
	require.NoError(t, err)
	var operations []operation
	for _, path := range slices.Sorted(maps.Keys(contract.Paths.Map())) {
		declarations := contract.Paths.Value(path).Operations()
		for _, method := range slices.Sorted(maps.Keys(declarations)) {
			operations = append(operations, operation{declarations[method], method, path})
		}
	}
	return operations
}

func (operation operation) getAccess() string {
	return fmt.Sprint(operation.Extensions["x-access"])
}

func (operation operation) isRead() bool {
	return operation.method == http.MethodGet
}

// getBodySchema returns nil for an operation without a JSON body.
func (operation operation) getBodySchema() *openapi3.Schema {
	if operation.RequestBody == nil {
		return nil
	}
	return getJSONSchema(operation.RequestBody.Value.Content)
}

// getResponseSchema returns nil for a response without a JSON body.
func (operation operation) getResponseSchema(status int) *openapi3.Schema {
	response := operation.Responses.Status(status)
	if response == nil {
		response = operation.Responses.Default()
	}
	return getJSONSchema(response.Value.Content)
}

func getJSONSchema(content openapi3.Content) *openapi3.Schema {
	if content.Get(jsonType) == nil {
		return nil
	}
	return content.Get(jsonType).Schema.Value
}

// request holds the values of one call. A json.RawMessage body is sent unchanged.
type request struct {
	parameters map[string]any
	body       any
}

func (request request) withParameter(name string, value any) request {
	request.parameters = maps.Clone(request.parameters)
	request.parameters[name] = value
	return request
}

func (request request) withBody(body any) request {
	request.body = body
	return request
}

func (request request) String() string {
	return fmt.Sprintf("parameters %.500q, body %.500s", fmt.Sprint(request.parameters), fmt.Sprint(request.body))
}

func (operation operation) send(client testserver.Client, request request) testserver.Response {
	path, query := operation.path, url.Values{}
	for _, parameter := range operation.Parameters {
		name := parameter.Value.Name
		value, isPresent := request.parameters[name]
		if !isPresent {
			continue
		}
		values := formatParameter(value)
		switch parameter.Value.In {
		case openapi3.ParameterInPath:
			path = strings.Replace(path, "{"+name+"}", url.PathEscape(values[0]), 1)
		case openapi3.ParameterInHeader:
			client = client.WithHeader(name, url.QueryEscape(values[0]))
		default:
			if explode := parameter.Value.Explode; explode != nil && !*explode {
				values = []string{strings.Join(values, ",")}
			}
			query[name] = values
		}
	}
	path += "?" + query.Encode()
	if rawBody, isRaw := request.body.(json.RawMessage); isRaw {
		return client.SendBytes(operation.method, path, jsonType, rawBody)
	}
	return client.Send(operation.method, path, request.body)
}

func formatParameter(value any) []string {
	items, isArray := value.([]any)
	if !isArray {
		items = []any{value}
	}
	values := make([]string, len(items))
	for index, item := range items {
		values[index] = fmt.Sprint(item)
	}
	return values
}
