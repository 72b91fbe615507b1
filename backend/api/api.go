// Package api holds the OpenAPI contract and the request and response types generated from it.
package api

import (
	_ "embed" // for the embedded contract
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:generate go tool oapi-codegen -config types.codegen.yaml openapi.yaml
//go:generate go tool oapi-codegen -config server.codegen.yaml openapi.yaml

//go:embed openapi.yaml
var contractSource []byte

// LoadContract parses openapi.yaml once.
var LoadContract = sync.OnceValues(func() (*openapi3.T, error) {
	return openapi3.NewLoader().LoadFromData(contractSource)
})
