import { useState } from 'react';
import CodeStep from '../src/components/account/CodeStep';
import EmailStep from '../src/components/account/EmailStep';

export default function SignInScreen() {
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  const handleCodeSent = (recipient) => {
    setEmail(recipient);
    setIsCodeSent(true);
  };

  if (isCodeSent) return <CodeStep email={email} onChangeEmail={() => setIsCodeSent(false)} />;
  return <EmailStep initialEmail={email} onCodeSent={handleCodeSent} />;
}
