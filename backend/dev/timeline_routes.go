package main

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"zameel/internal/model"
	"zameel/internal/platform"
	"zameel/internal/timeline"
)

// addTimelineRoutes lets a browser test close a poll without waiting an hour.
func addTimelineRoutes(routes gin.IRoutes, dependencies platform.Dependencies) {
	routes.POST("/polls/:id/close", func(c *gin.Context) {
		ctx := c.Request.Context()
		err := dependencies.DB.WithContext(ctx).Model(&model.Post{ID: c.Param("id")}).Update("poll_closes_at", dependencies.Now()).Error
		if err == nil {
			err = timeline.New(dependencies).AnnounceClosedPolls(ctx)
		}
		if err != nil {
			c.String(http.StatusInternalServerError, "%v", err)
			return
		}
		c.Status(http.StatusNoContent)
	})
}
