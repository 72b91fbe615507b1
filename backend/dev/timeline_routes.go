package main

import (
	"github.com/gin-gonic/gin"

	"zameel/internal/platform"
)

func addTimelineRoutes(_ gin.IRoutes, _ platform.Dependencies) {}
