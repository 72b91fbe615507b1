package assistant_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"zameel/test/fakemodel"
	"zameel/test/testserver"
)

func setTimezone(student testserver.Client, timezone string) {
	student.Patch("/me", testserver.JSON{"timezone": timezone}).RequireSuccess()
}

func requireDailyLimit(student testserver.Client) {
	askQuestion(student, "One more").RequireError(http.StatusTooManyRequests, "daily_limit")
}

func TestThirtyFirstQuestionIsRefusedWithoutAModelCall(t *testing.T) {
	server, student := startWithStudent(t)
	askQuestions(student, 30)

	response := askQuestion(student, "One more")

	response.RequireError(http.StatusTooManyRequests, "daily_limit")
	assert.Contains(t, string(response.Body), "Daily limit reached, resets at midnight")
	assert.Len(t, server.Model.ListCalls(), 30)
}

func TestLimitIsPerStudent(t *testing.T) {
	server, student := startWithStudent(t)
	askQuestions(student, 30)

	assert.Equal(t, 30, getQuota(newConsentingStudent(server)).RemainingCount)
}

func TestTenParallelQuestionsAtTwentyNineMakeOneCall(t *testing.T) {
	server, student := startWithStudent(t)
	clients := []testserver.Client{student, student.WithServer(server.StartReplica())}
	askQuestions(student, 29)

	statuses := make([]int, 10)
	var requests sync.WaitGroup
	for index := range statuses {
		requests.Go(func() { statuses[index] = askQuestion(clients[index%2], "Parallel").Status })
	}
	requests.Wait()

	assert.ElementsMatch(t, []int{201, 429, 429, 429, 429, 429, 429, 429, 429, 429}, statuses)
	assert.Len(t, server.Model.ListCalls(), 30)
}

func TestFailedThirtiethQuestionCanBeAskedAgain(t *testing.T) {
	server, student := startWithStudent(t)
	askQuestions(student, 29)
	server.Model.EnqueueResponse(fakemodel.NewNoChoicesResponse())
	askQuestion(student, "Last question").RequireError(http.StatusServiceUnavailable, "assistant_failed")

	askQuestion(student, "Last question").RequireSuccess()
}

func TestReservationOfAStalledReplicaExpires(t *testing.T) {
	server, student := startWithStudent(t)
	askQuestions(student, 29)
	defer startBlockedQuestion(t, server, student)()
	requireDailyLimit(student)

	server.Clock.Advance(time.Minute)

	askQuestion(student, "Last question").RequireSuccess()
}

func TestReplyAfterItsReservationExpiredCannotExceedTheLimit(t *testing.T) {
	server, student := startWithStudent(t)
	askQuestions(student, 29)
	finishQuestion := startBlockedQuestion(t, server, student)
	server.Clock.Advance(time.Minute)
	askQuestions(student, 1)

	finishQuestion().RequireError(http.StatusServiceUnavailable, "assistant_failed")

	assert.Equal(t, 0, getQuota(student).RemainingCount)
}

func TestLimitResetsAtMidnightInTheStoredTimezone(t *testing.T) {
	server, student := startWithStudent(t)
	setTimezone(student, "Asia/Riyadh")
	server.Clock.Advance(11*time.Hour + 50*time.Minute) // 23:50 in Riyadh
	askQuestions(student, 30)
	requireDailyLimit(student)
	assert.Equal(t, server.Clock.Now().Add(10*time.Minute), getQuota(student).ResetsAt)

	server.Clock.Advance(20 * time.Minute)

	askQuestions(student, 1)
	assert.Equal(t, 29, getQuota(student).RemainingCount)
}

func TestQuestionAnsweredAfterMidnightCountsOnTheDayItWasAsked(t *testing.T) {
	server, student := startWithStudent(t)
	server.Clock.Advance(15*time.Hour - 5*time.Second)
	finishQuestion := startBlockedQuestion(t, server, student)
	server.Clock.Advance(10 * time.Second)
	askQuestions(student, 1)

	finishQuestion().RequireSuccess()

	assert.Equal(t, 29, getQuota(student).RemainingCount)
}

func TestZoneWhereItIsAlreadyTomorrowDoesNotResetTheLimit(t *testing.T) {
	server, student := startWithStudent(t)
	askQuestions(student, 30)
	server.Clock.Advance(13 * time.Hour) // 22:00 UTC, 01:00 in Riyadh

	setTimezone(student, "Asia/Riyadh")

	requireDailyLimit(student)
}

func TestZoneWhereItIsStillTheUsedDayDoesNotReopenIt(t *testing.T) {
	server, student := startWithStudent(t)
	askQuestions(student, 30)
	server.Clock.Advance(16 * time.Hour) // 01:00 UTC, 20:00 in New York

	setTimezone(student, "America/New_York")

	requireDailyLimit(student)
}
