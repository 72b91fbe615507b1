package main

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"zameel/internal/deletion"
	"zameel/internal/platform"
)

func addAccountRoutes(routes gin.IRoutes, dependencies platform.Dependencies) {
	routes.POST("/process-deletion", func(c *gin.Context) {
		if err := deletion.New(dependencies).ProcessRequest(c.Request.Context(), c.Query("email")); err != nil {
			c.String(http.StatusConflict, "%v", err)
			return
		}
		c.Status(http.StatusNoContent)
	})
	if dependencies.Config.OpenAIAPIKey == "fake" {
		routes.GET("/model-calls", func(c *gin.Context) { c.Redirect(http.StatusFound, dependencies.Config.OpenAIBaseURL+"/calls") })
	}
}
