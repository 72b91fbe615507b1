package main

import (
	"github.com/gin-gonic/gin"

	"zameel/internal/platform"
)

func addAccountRoutes(_ gin.IRoutes, _ platform.Dependencies) {}
