package ratelimit_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zameel/internal/ratelimit"
	"zameel/test/testdb"
	"zameel/test/testserver"
)

// startWithLowLimit scales the default of 60 writes per minute to 3.
func startWithLowLimit(t *testing.T) (*testserver.Server, testserver.Client) {
	server := testserver.New(t, testserver.WithEnvironment(map[string]string{"RATE_LIMIT_MULTIPLIER": "0.05"}))
	return server, server.NewStudent(server.CreateUniversity())
}

func sendWrite(student testserver.Client) testserver.Response {
	return student.Patch("/me", testserver.JSON{"displayName": "Lina"})
}

func exhaustLimit(student testserver.Client) {
	for range 3 {
		sendWrite(student).RequireSuccess()
	}
}

func openRedis(t *testing.T) *redis.Client {
	options, err := redis.ParseURL(testdb.BuildRedisTestURL(t))
	require.NoError(t, err)
	return redis.NewClient(options)
}

func TestWritePastTheLimitIsRefusedOnEveryReplica(t *testing.T) {
	server, student := startWithLowLimit(t)
	replica := server.StartReplica()

	exhaustLimit(student)

	sendWrite(student).RequireError(http.StatusTooManyRequests, "rate_limited")
	sendWrite(student.WithServer(replica)).RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestAccountsAtOneIPAddressHaveSeparateLimits(t *testing.T) {
	server, student := startWithLowLimit(t)

	exhaustLimit(student)

	sendWrite(server.NewStudent(server.CreateUniversity())).RequireSuccess()
}

func TestReadsContinueAtTheWriteLimit(t *testing.T) {
	_, student := startWithLowLimit(t)

	exhaustLimit(student)

	student.Get("/me").RequireSuccess()
}

func TestCounterExpiresWithinAMinute(t *testing.T) {
	server, student := startWithLowLimit(t)
	client := openRedis(t)
	defer client.Close()

	sendWrite(student).RequireSuccess()

	keys := client.Keys(t.Context(), server.Environment["REDIS_PREFIX"]+":rate:*").Val()
	require.Len(t, keys, 1)
	timeToLive := client.PTTL(t.Context(), keys[0]).Val()
	assert.Positive(t, timeToLive)
	assert.LessOrEqual(t, timeToLive, time.Minute)
}

func TestRequestIsAllowedWithoutRedis(t *testing.T) {
	client := openRedis(t)
	require.NoError(t, client.Close())
	limiter := ratelimit.New(client, "zameel-test", 1)

	require.NoError(t, limiter.Consume(t.Context(), "key", 1))
	require.NoError(t, limiter.Consume(t.Context(), "key", 1))
}
