package demo

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"zameel/api"
	"zameel/internal/chat"
	"zameel/internal/listing"
	"zameel/internal/model"
)

func (seeder moderationSeeder) createPost(author model.User, hoursAgo int, text string) (string, error) {
	post := model.Post{
		ID: uuid.NewString(), AuthorID: author.ID, UniversityID: seeder.palmCoast.ID, Type: api.PostTypeUpdate,
		Text: text, Status: api.PostStatusVisible, CreatedAt: seeder.rewindClock(hoursAgo).Now(),
	}
	return post.ID, seeder.DB.Create(&post).Error
}

func (seeder moderationSeeder) seedSuspension(ctx context.Context) error {
	var suspended model.User
	if err := seeder.DB.Take(&suspended, "email = ?", suspendedLogin.Email).Error; err != nil {
		return err
	}
	postID, err := seeder.createPost(suspended, 75, "I have tomorrow's PHYS 104 midterm. 200 riyals, serious buyers only.")
	return errors.Join(err,
		seeder.createReports(ctx, 74, api.ReportTargetTypePost, postID, demoReport{seeder.students[0], api.ReportReasonOther, "Selling an exam."}),
		seeder.applyAction(ctx, 72, api.ModerationActionHide, api.ModerationTargetTypePost, postID),
		seeder.applyAction(ctx, 72, api.ModerationActionSuspend, api.ModerationTargetTypePost, postID),
	)
}

func (seeder moderationSeeder) seedReportedPosts(ctx context.Context) error {
	advertID, advertErr := seeder.createPost(seeder.advertiser, 10,
		"Assignments and graduation projects written for you in 24 hours. Guaranteed A+, first page free. Message me now!")
	noticeID, noticeErr := seeder.createPost(seeder.students[7], 52, "The north car park closes at 6 pm this week for resurfacing.")
	comment := model.Comment{
		ID: uuid.NewString(), PostID: noticeID, AuthorID: seeder.reseller.ID, Text: "محد سألك، لا تزعجنا بكلامك الفاضي كل يوم.",
		Status: api.PostStatusVisible, CreatedAt: seeder.rewindClock(7).Now(),
	}
	return errors.Join(advertErr, noticeErr, seeder.DB.Create(&comment).Error,
		seeder.createReports(ctx, 50, api.ReportTargetTypePost, noticeID, demoReport{seeder.reseller, api.ReportReasonFalseInfo, ""}),
		seeder.applyAction(ctx, 49, api.ModerationActionDismiss, api.ModerationTargetTypePost, noticeID),
		seeder.createReports(ctx, 9, api.ReportTargetTypePost, advertID,
			demoReport{seeder.students[0], api.ReportReasonSpam, "Third time this week."},
			demoReport{seeder.students[1], api.ReportReasonSpam, ""},
			demoReport{seeder.students[2], api.ReportReasonOther, "هذا غش أكاديمي."}),
		seeder.createReports(ctx, 6, api.ReportTargetTypeComment, comment.ID, demoReport{seeder.students[7], api.ReportReasonAbuse, ""}),
	)
}

func (seeder moderationSeeder) seedReportedReview(ctx context.Context) error {
	var reviewID string
	err := seeder.DB.Raw("SELECT id FROM reviews WHERE target_type = 'professor' AND author_id NOT IN ? ORDER BY score_thirds, text LIMIT 1",
		[]string{seeder.students[3].ID, seeder.students[4].ID}).Scan(&reviewID).Error
	return errors.Join(err, seeder.createReports(ctx, 8, api.ReportTargetTypeReview, reviewID,
		demoReport{seeder.students[3], api.ReportReasonFalseInfo, "I was in this section and it was nothing like that."},
		demoReport{seeder.students[4], api.ReportReasonFalseInfo, ""}))
}

// seedReportedListing also reports a message from the listing's seller.
func (seeder moderationSeeder) seedReportedListing(ctx context.Context) error {
	buyer := seeder.students[5]
	copies, err := listing.New(seeder.rewindClock(260)).Create(ctx, &seeder.reseller, uuid.NewString(), api.ListingInput{
		Title: "First-year bundle", Description: new("Photocopies of every first-year textbook, spiral bound."),
		Condition: api.ListingConditionNew, Price: 90, Currency: "SAR",
	})
	if err != nil {
		return err
	}
	chats := chat.New(seeder.rewindClock(5))
	thread, err := chats.Start(ctx, &buyer, copies.ID)
	if err != nil {
		return err
	}
	message, _, err := chats.Send(ctx, &seeder.reseller, api.ChatSendEvent{
		ChatID: thread.ID, Text: "Transfer the full amount first and send me the code that your bank texts you.",
	})
	return errors.Join(err,
		seeder.createReports(ctx, 5, api.ReportTargetTypeListing, copies.ID, demoReport{buyer, api.ReportReasonOther, "These are pirated copies."}),
		seeder.createReports(ctx, 4, api.ReportTargetTypeMessage, message.ID, demoReport{buyer, api.ReportReasonSpam, "He asked for my bank code."}),
	)
}

func (seeder moderationSeeder) seedReportedAnswer(ctx context.Context) error {
	answerID, askedAt := uuid.NewString(), seeder.rewindClock(3).Now()
	return errors.Join(
		seeder.DB.Create([]model.AssistantTurn{
			{ID: uuid.NewString(), UserID: seeder.omar.ID, Role: "user", Text: "When is the last day to drop a course?", CreatedAt: askedAt},
			{ID: answerID, UserID: seeder.omar.ID, Role: "assistant", Text: "You can drop a course until the end of week 12.", CreatedAt: askedAt},
		}).Error,
		seeder.createReports(ctx, 3, api.ReportTargetTypeAssistantTurn, answerID,
			demoReport{seeder.omar, api.ReportReasonFalseInfo, "At Palm Coast it is week 8."}),
	)
}
