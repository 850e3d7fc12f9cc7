// Package api holds the HTTP contract, openapi.yaml, and the Go types generated from it.
package api

import _ "embed" // Enables go:embed.

//go:generate go tool -modfile=../tools/go.mod oapi-codegen -config oapi-codegen.yaml openapi.yaml

// OpenAPIDocument is the content of openapi.yaml.
//
//go:embed openapi.yaml
var OpenAPIDocument []byte
