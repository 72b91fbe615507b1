// Package ratelimit counts requests per minute in Redis.
package ratelimit

import (
	"context"
	"log/slog"
	"math"
	"time"

	"github.com/redis/go-redis/v9"

	"zameel/internal/apperror"
)

// Limiter is a fixed-window counter shared by all replicas.
type Limiter struct {
	redis      *redis.Client
	prefix     string
	multiplier float64
}

// New returns a Limiter whose keys start with prefix and whose limits are scaled by multiplier.
func New(client *redis.Client, prefix string, multiplier float64) *Limiter {
	return &Limiter{redis: client, prefix: prefix + ":rate:", multiplier: multiplier}
}

// Consume counts one request for key and fails once the count passes limitPerMinute.
// While Redis is unreachable it allows the request, so that the outage does not stop writes.
func (limiter *Limiter) Consume(ctx context.Context, key string, limitPerMinute int) error {
	pipeline := limiter.redis.TxPipeline()
	requestCount := pipeline.Incr(ctx, limiter.prefix+key)
	pipeline.ExpireNX(ctx, limiter.prefix+key, time.Minute)
	if _, err := pipeline.Exec(ctx); err != nil {
		slog.WarnContext(ctx, "rate limit not checked", "error", err)
		return nil
	}
	limit := math.Ceil(float64(limitPerMinute) * limiter.multiplier)
	if float64(requestCount.Val()) > limit {
		return apperror.New(apperror.RateLimited, "rate_limited", "more than %.0f requests per minute", limit)
	}
	return nil
}
