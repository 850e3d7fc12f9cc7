package httpapi

import (
	"fmt"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"witmark/server/api"
)

type routeKey struct{ method, ginPath string }

// contractRoutes maps Gin's routes to the operations of openapi.yaml.
type contractRoutes map[routeKey]*routers.Route

var loadContractRoutes = sync.OnceValues(func() (contractRoutes, error) {
	document, err := openapi3.NewLoader().LoadFromData(api.OpenAPIDocument)
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	toGinPath := strings.NewReplacer("{", ":", "}", "")
	routes := contractRoutes{}
	for path, pathItem := range document.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			routes[routeKey{method, toGinPath.Replace(path)}] = &routers.Route{
				Spec: document, Path: path, PathItem: pathItem, Method: method, Operation: operation,
			}
		}
	}
	return routes, nil
})

// findRoute returns nil for a request that matches no operation.
func (routes contractRoutes) findRoute(c *gin.Context) *routers.Route {
	return routes[routeKey{c.Request.Method, c.FullPath()}]
}
