package httpapi

import (
	"log/slog"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

// observeRequests logs and measures each request by its route pattern. Paths, queries and
// client addresses are personal data, and are left out.
func observeRequests(metrics prometheus.Registerer) gin.HandlerFunc {
	durations := promauto.With(metrics).NewHistogramVec(prometheus.HistogramOpts{
		Name:    "zameel_http_request_duration_seconds",
		Help:    "Duration of HTTP requests.",
		Buckets: prometheus.ExponentialBuckets(0.001, 2, 16),
	}, []string{"route", "status"})

	return func(c *gin.Context) {
		startedAt := time.Now()
		c.Header("X-Content-Type-Options", "nosniff")
		c.Next()

		route := "unmatched"
		if c.FullPath() != "" {
			route = c.Request.Method + " " + c.FullPath()
		}
		duration := time.Since(startedAt)
		durations.WithLabelValues(route, strconv.Itoa(c.Writer.Status())).Observe(duration.Seconds())
		slog.LogAttrs(c.Request.Context(), slog.LevelInfo, "request",
			slog.String("route", route), slog.Int("status", c.Writer.Status()), slog.Int64("microseconds", duration.Microseconds()))
	}
}
