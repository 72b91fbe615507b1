package account_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zameel/api"
	"zameel/internal/account"
	"zameel/internal/model"
	"zameel/test/testserver"
)

func updateProfile(student testserver.Client, field string, value any) testserver.Response {
	return student.Patch("/me", testserver.JSON{field: value})
}

func getProfile(student testserver.Client) api.User {
	return testserver.Decode[api.User](student.Get("/me"))
}

func TestVerifiedBadgeNeedsTheUniversitysDomainOrASubdomain(t *testing.T) {
	server := testserver.New(t)
	university := server.CreateUniversity(func(university *model.University) { university.Domains = []string{"pcu.example"} })

	for address, expected := range map[string]bool{
		"lina@pcu.example":           true,
		"lina@student.pcu.example":   true,
		"lina@notpcu.example":        false,
		"lina@pcu.example.org":       false,
		"lina.pcu.example@other.org": false,
	} {
		student := server.NewGuest().WithToken(server.SignIn(address).Token)

		profile := testserver.Decode[api.User](updateProfile(student, "universityId", university.ID))

		assert.Equal(t, expected, profile.IsVerified, address)
	}
}

func TestDisplayNameHasTwoToThirtyCodePointsAfterTrimming(t *testing.T) {
	_, student := startWithStudent(t)

	for _, name := range []string{" ل ", strings.Repeat("a", 31)} {
		updateProfile(student, "displayName", name).RequireError(http.StatusBadRequest, "invalid_input")
	}
	updateProfile(student, "displayName", " "+strings.Repeat("📚", 30)+"\n").RequireSuccess()

	assert.Equal(t, strings.Repeat("📚", 30), getProfile(student).DisplayName)
}

func TestSettingCanBeTurnedOff(t *testing.T) {
	_, student := startWithStudent(t)

	updateProfile(student, "hasNotifications", false).RequireSuccess()

	assert.False(t, getProfile(student).HasNotifications)
}

func TestRoleIsNotEditable(t *testing.T) {
	_, student := startWithStudent(t)

	updateProfile(student, "role", "moderator").RequireSuccess()

	assert.Equal(t, api.UserRoleStudent, getProfile(student).Role)
}

func TestRejectedUpdateChangesNoField(t *testing.T) {
	_, student := startWithStudent(t)

	student.Patch("/me", testserver.JSON{"displayName": "Lina", "universityId": uuid.NewString()}).
		RequireError(http.StatusBadRequest, "unknown_university")

	assert.Equal(t, student.User.DisplayName, getProfile(student).DisplayName)
}

func TestOnlyItsSuggesterCanSelectAPendingUniversity(t *testing.T) {
	server, suggester := startWithStudent(t)
	pending := server.CreateUniversity(func(university *model.University) {
		university.Status, university.SuggestedByID = api.EntryStatusPending, &suggester.User.ID
	})
	classmate := server.NewStudent(server.CreateUniversity())

	updateProfile(suggester, "universityId", pending.ID).RequireSuccess()
	updateProfile(classmate, "universityId", pending.ID).RequireError(http.StatusBadRequest, "unknown_university")
}

func TestTimezoneMustBeAnIANAName(t *testing.T) {
	_, student := startWithStudent(t)

	for _, timezone := range []string{"Riyadh", "Local", "+03:00", ""} {
		updateProfile(student, "timezone", timezone).RequireError(http.StatusBadRequest, "invalid_input")
	}
}

func TestTimezoneChangesOnceInSevenDays(t *testing.T) {
	server, student := startWithStudent(t)
	updateProfile(student, "timezone", "Asia/Riyadh").RequireSuccess()

	server.Clock.Advance(7*day - time.Second)
	updateProfile(student, "timezone", "Asia/Dubai").RequireError(http.StatusConflict, "timezone_locked")
	server.Clock.Advance(time.Second)
	updateProfile(student, "timezone", "Asia/Dubai").RequireSuccess()
}

func TestRepeatingTheTimezoneIsNotAChange(t *testing.T) {
	_, student := startWithStudent(t)
	updateProfile(student, "timezone", "Asia/Riyadh").RequireSuccess()

	updateProfile(student, "timezone", "Asia/Riyadh").RequireSuccess()
}

func TestGrantingModeratorNeedsAnExistingAccount(t *testing.T) {
	server := testserver.New(t)

	require.ErrorContains(t, account.GrantModerator(t.Context(), server.DB, email), "no account has the address")
}
