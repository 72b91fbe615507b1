package httpapi

import (
	"fmt"
	"io"
	"net/http"
	"runtime/debug"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"

	"zameel/api"
	"zameel/internal/apperror"
)

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewRouter returns the handler of the public address. It registers the request metrics with metrics.
func (server *Server) NewRouter(metrics prometheus.Registerer) (http.Handler, error) {
	contract, err := api.LoadContract()
	if err != nil {
		return nil, err
	}
	operations, err := indexOperations(contract)
	if err != nil {
		return nil, err
	}

	router := gin.New()
	router.ContextWithFallback = true
	router.HandleMethodNotAllowed = true
	if err := router.SetTrustedProxies(server.dependencies.Config.TrustedProxies); err != nil {
		return nil, fmt.Errorf("TRUSTED_PROXIES is invalid: %w", err)
	}
	// Gin's own panic log dumps request headers, which hold tokens.
	router.Use(observeRequests(metrics), gin.CustomRecoveryWithWriter(io.Discard, func(c *gin.Context, cause any) {
		writeError(c, fmt.Errorf("panic: %v\n%s", cause, debug.Stack()))
	}))
	router.NoRoute(func(c *gin.Context) { writeError(c, apperror.NewNotFound("route")) })
	router.NoMethod(func(c *gin.Context) {
		c.JSON(http.StatusMethodNotAllowed, api.Error{Code: "method_not_allowed", Message: "the route has no such method"})
	})

	router.GET("/ws", server.serveSocket(contract))

	writeInvalidRequest := func(c *gin.Context, err error) { writeError(c, apperror.NewInvalid("%v", err)) }
	handlers := NewStrictHandlerWithOptions(server, []StrictMiddlewareFunc{copyContext}, StrictGinServerOptions{
		RequestErrorHandlerFunc:  writeInvalidRequest,
		HandlerErrorFunc:         writeError,
		ResponseErrorHandlerFunc: writeError,
	})
	RegisterHandlersWithOptions(router.Group("", server.guardOperations(operations)), handlers, GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { writeInvalidRequest(c, err) },
	})
	return compressJSON(router)
}

// copyContext keeps the pooled *gin.Context away from database/sql, which reads a context after the handler returns.
func copyContext(next StrictHandlerFunc, _ string) StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return next(c.Copy(), request)
	}
}
