package main

import (
	"net/http"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"zameel/dev/fake"
	"zameel/internal/app"
)

// addDevRoutes lets the browser preview call the API from its own origin, and lets browser tests
// read the fakes and pass time without waiting.
func addDevRoutes(replica *app.App, mailbox *fake.Mailbox, pushes *fake.PushRecorder) http.Handler {
	router := gin.New()
	router.Use(cors.New(cors.Config{
		AllowAllOrigins: true,
		AllowMethods:    []string{http.MethodGet, http.MethodHead, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowHeaders:    []string{"Authorization", "Content-Type", "Idempotency-Key"},
		ExposeHeaders:   []string{"X-Session-Token"},
	}))
	router.NoRoute(gin.WrapH(replica.Handler))

	devRoutes := router.Group("/dev", requireLoopback)
	devRoutes.GET("/sign-in-code", func(c *gin.Context) {
		c.JSON(http.StatusOK, gin.H{"code": mailbox.GetCode(c.Query("email"))})
	})
	devRoutes.GET("/pushes", func(c *gin.Context) { c.JSON(http.StatusOK, pushes.ListPushes(c.Query("userId"))) })
	addTimelineRoutes(devRoutes, replica.Dependencies)
	addAccountRoutes(devRoutes, replica.Dependencies)
	return router
}

func requireLoopback(c *gin.Context) {
	if c.RemoteIP() != "127.0.0.1" && c.RemoteIP() != "::1" {
		c.AbortWithStatus(http.StatusForbidden)
	}
}
