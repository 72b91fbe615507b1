package demo

import (
	"context"
	"time"

	"github.com/google/uuid"

	"zameel/api"
	"zameel/internal/model"
	"zameel/internal/notification"
)

// conversation is a demo chat whose messages alternate between the members, starting with the buyer.
type conversation struct {
	listingTitle string
	buyer        model.User
	// startDelay is the time from the listing's creation to the first message.
	startDelay   time.Duration
	texts        []string
	isLastUnread bool
	// rating applies to a sold listing; nil leaves the buyer's invitation open.
	rating *int
}

func (seeder *seeder) listConversations() []conversation {
	conversations := []conversation{
		{listingTitle: "Linear Algebra", buyer: seeder.layla, startDelay: 20 * time.Minute, isLastUnread: true, texts: []string{
			"Hi! Is this the 6th edition?", "Yes, and no highlighting inside.", "Could we meet at the library gate at 4?", "See you there.",
		}},
		{listingTitle: "Calculus: Early Concepts", buyer: seeder.students[0], startDelay: 16 * time.Hour, isLastUnread: true, texts: []string{
			"Would you take 45 for it?", "I can do 50, with the solutions booklet.", "Deal. Are you on campus tomorrow?",
		}},
		{listingTitle: "مبادئ الإحصاء والاحتمالات", buyer: seeder.layla, startDelay: 2 * time.Hour, texts: []string{
			"السلام عليكم، الكتاب ما زال متوفر؟", "وعليكم السلام، نعم متوفر ومعه الملخصات.", "ممتاز، أمرّ عليك يوم الأحد بعد المحاضرة.",
		}},
		{listingTitle: "الثقافة الإسلامية", buyer: seeder.students[2], startDelay: 30 * time.Hour, isLastUnread: true, texts: []string{
			"مرحباً، هل هذه الطبعة المقررة هذا الفصل؟", "نعم، نفس طبعة ISLM 101.", "شكراً! متى يناسبك التسليم؟",
		}},
		{listingTitle: "Data Structures in Java", buyer: seeder.students[1], startDelay: 5 * time.Hour, isLastUnread: true, texts: []string{
			"Does it cover graphs and hashing?",
		}},
		{listingTitle: "Academic Writing Skills", buyer: seeder.students[4], startDelay: 9 * time.Hour, texts: []string{
			"Could you hold it until Thursday?", "Sure, I've reserved it for you.",
		}},
		{listingTitle: "Discrete Mathematics", buyer: seeder.students[6], startDelay: 200 * time.Hour, rating: new(5), texts: []string{
			"I'll take it. Cafeteria at noon?", "Perfect.",
		}},
		{listingTitle: "مقدمة في علم النفس", buyer: seeder.layla, startDelay: 230 * time.Hour, texts: []string{
			"أبغى الكتاب لو سمحتِ.", "تمام، أنا في المكتبة إلى الساعة ٣.", "استلمته، شكراً لك!",
		}},
	}
	for index, title := range []string{
		"Digital Logic Design", "Operating Systems", "Differential Equations", "Database Systems", "Electric Circuits", "Technical Writing",
	} {
		conversations = append(conversations, conversation{
			listingTitle: title, buyer: seeder.students[10+index], startDelay: 48 * time.Hour, rating: new(min(5, 4+index)),
			texts: []string{"Is it still available?", "It is. I'm in the engineering building until 5.", "Got it, thanks!"},
		})
	}
	return conversations
}

func (seeder *seeder) seedChats(context.Context) error {
	for _, conversation := range seeder.listConversations() {
		if err := seeder.seedConversation(conversation); err != nil {
			return err
		}
	}
	return nil
}

func (seeder *seeder) seedConversation(conversation conversation) error {
	var listing model.Listing
	if err := seeder.DB.Take(&listing, "title = ?", conversation.listingTitle).Error; err != nil {
		return err
	}
	chat, messages := buildChat(conversation, listing)
	if err := seeder.DB.Create(&chat).Error; err != nil {
		return err
	}
	if err := seeder.DB.Create(messages).Error; err != nil {
		return err
	}
	if conversation.isLastUnread {
		if err := seeder.notifyOfMessage(chat, messages[len(messages)-1]); err != nil {
			return err
		}
	}
	if listing.Status != api.SaleStatusSold {
		return nil
	}
	return seeder.DB.Create(&model.Sale{ChatID: chat.ID, SellerID: *chat.SellerID, BuyerID: *chat.BuyerID, Rating: conversation.rating}).Error
}

func buildChat(conversation conversation, listing model.Listing) (model.Chat, []model.Message) {
	messageCount := len(conversation.texts)
	chat := model.Chat{
		ID: uuid.NewString(), ListingID: &listing.ID, BuyerID: &conversation.buyer.ID, SellerID: &listing.SellerID,
		LastSequence: messageCount, BuyerReadSequence: messageCount, SellerReadSequence: messageCount,
	}
	messages := make([]model.Message, messageCount)
	for index, text := range conversation.texts {
		chat.LastMessageAt = listing.CreatedAt.Add(conversation.startDelay + time.Duration(index)*4*time.Minute)
		messages[index] = model.Message{
			ID: uuid.NewString(), ChatID: chat.ID, Sequence: index + 1, SenderID: []*string{chat.BuyerID, chat.SellerID}[index%2],
			Text: text, Status: api.MessageStatusVisible, SentAt: chat.LastMessageAt,
		}
	}
	switch isLastFromSeller := messageCount%2 == 0; {
	case conversation.isLastUnread && isLastFromSeller:
		chat.BuyerReadSequence, chat.BuyerUnreadCount = messageCount-1, 1
	case conversation.isLastUnread:
		chat.SellerReadSequence, chat.SellerUnreadCount = messageCount-1, 1
	}
	return chat, messages
}

func (seeder *seeder) notifyOfMessage(chat model.Chat, message model.Message) error {
	recipientID := *chat.SellerID
	if recipientID == *message.SenderID {
		recipientID = *chat.BuyerID
	}
	return seeder.storeNotice(message.SentAt, notification.Notice{
		RecipientID: recipientID, ActorID: *message.SenderID, Kind: api.NotificationKindMessage,
		SubjectType: api.NotificationSubjectTypeMessage, SubjectID: message.ID,
	})
}
